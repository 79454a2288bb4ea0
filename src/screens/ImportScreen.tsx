import { Keyboard } from 'react-native';

import { AppBar } from '@components/common/AppBar';
import { PillButton } from '@components/common/PillButton';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { Section } from '@components/common/Section';
import { TextButton } from '@components/common/TextButton';
import { TextField } from '@components/common/TextField';
import { EmptyImportPreview, ImportPreview } from '@components/import/ImportPreview';
import { useImportField } from '@components/import/useImportField';
import { useGameLauncher } from '@components/launcher/useGameLauncher';
import { useServices } from '@hooks/useServices';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { ScreenProps } from '@navigation/types';
import { useAppDispatch } from '@state/hooks';
import { showToast } from '@state/slices/toastSlice';

const PREVIEW_HEIGHT_RATIO = 0.39;

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const { launchGame } = useGameLauncher();
  const { getSquareWidth } = useWindowLayout();
  const { text, result, changeText, pasteText } = useImportField(route.params);
  const previewWidth = getSquareWidth(PREVIEW_HEIGHT_RATIO);

  function handlePastedText(pastedText: string): void {
    // iOS returns an empty string also when the user denies the paste.
    if (pastedText.trim() === '') {
      dispatch(showToast('Nothing to paste'));
    } else {
      pasteText(pastedText);
      Keyboard.dismiss();
    }
  }

  function pasteFromClipboard(): void {
    clipboard.getText().then(handlePastedText, () => dispatch(showToast("Couldn't paste")));
  }

  function launchImportedGame(): void {
    if (!result?.ok) return;
    launchGame({ spec: result.spec, source: 'imported', targetTimeMs: result.targetTimeMs });
  }

  return (
    <Screen
      appBar={<AppBar title="Import Code" />}
      footer={
        <PillButton
          label="Play"
          icon="play"
          isDisabled={!result?.ok}
          onPress={launchImportedGame}
        />
      }
    >
      <ScrollContent>
        <Section title="Maze code">
          <TextField
            label="Maze code"
            placeholder="M1-…"
            autoCapitalize="characters"
            isMonospace
            value={text}
            error={result && !result.ok ? result.error : undefined}
            action={<TextButton label="Paste" icon="content-paste" onPress={pasteFromClipboard} />}
            onChangeText={changeText}
          />
        </Section>
        {result?.ok ? (
          <ImportPreview
            spec={result.spec}
            targetTimeMs={result.targetTimeMs}
            width={previewWidth}
          />
        ) : (
          <EmptyImportPreview width={previewWidth} />
        )}
      </ScrollContent>
    </Screen>
  );
}
