import { AppBar } from '@components/common/AppBar';
import { AppText } from '@components/common/AppText';
import { ButtonPair } from '@components/common/ButtonPair';
import { PillButton } from '@components/common/PillButton';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { ShareCard } from '@components/share/ShareCard';
import { useBestRecord } from '@hooks/useBestRecord';
import { useServices } from '@hooks/useServices';
import type { ScreenProps } from '@navigation/types';
import { useAppDispatch } from '@state/hooks';
import { showToast } from '@state/slices/toastSlice';
import { formatChallengeMessage } from '@text/resultText';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { spec } = route.params;
  const dispatch = useAppDispatch();
  const { clipboard, sharer } = useServices();
  const best = useBestRecord(spec.code);

  function copyCode(): void {
    clipboard.setText(spec.code).then(
      () => dispatch(showToast('Code copied')),
      () => dispatch(showToast("Couldn't copy the code"))
    );
  }

  // There is no success toast, because Android reports success also for a dismissed sheet.
  function shareMessage(message: string): void {
    sharer.shareMessage(message).catch(() => dispatch(showToast("Couldn't open sharing")));
  }

  return (
    <Screen
      appBar={<AppBar title="Share" />}
      footer={
        <>
          {best && (
            <PillButton
              label="Challenge a friend"
              icon="flag-checkered"
              kind="tonal"
              onPress={() => shareMessage(formatChallengeMessage(best))}
            />
          )}
          <ButtonPair
            secondary={{ label: 'Copy', icon: 'content-copy', onPress: copyCode }}
            primary={{
              label: 'Share',
              icon: 'share-variant',
              onPress: () => shareMessage(spec.code),
            }}
          />
        </>
      }
    >
      <ScrollContent>
        <ShareCard spec={spec} best={best} />
        <AppText color="onSurfaceVariant" isCentered>
          Anyone with this code gets the very same maze. Friends with Mazeline can scan it with
          their camera.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
