import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useServices } from '@hooks/useServices';
import { useAppDispatch, useAppSelector } from '@state/hooks';
import { expireUndo, undoDeletions } from '@state/slices/historySlice';
import { dismissToast } from '@state/slices/toastSlice';
import { SPACING } from '@styles/spacing';

import { ToastCard } from './ToastCard';

const UNDO_DURATION_MS = 5000;
const MESSAGE_DURATION_MS = 3500;
/** Lifts a message above a screen's main buttons. */
const FOOTER_HEIGHT = 80;

const TOAST_CONFIG: ToastConfig = {
  card: ({ text1, isVisible, props }: ToastConfigParams<{ onUndo?(): void }>) =>
    text1 && <ToastCard message={text1} isVisible={isVisible} onUndo={props.onUndo} />,
};

/** Shows and announces the toast that the state asks for. A message waits for a pending Undo. */
export function ToastHost() {
  const dispatch = useAppDispatch();
  const { screenReader } = useServices();
  const { bottom } = useSafeAreaInsets();
  const deletedCount = useAppSelector(state => state.history.deletedGames.length);
  const toast = useAppSelector(state => (deletedCount > 0 ? null : state.toast));

  useEffect(() => {
    if (deletedCount > 0) {
      const message = deletedCount === 1 ? 'Game deleted' : `${deletedCount} games deleted`;
      screenReader.announceMessage(`${message}. Undo is available.`);
      Toast.show({
        text1: message,
        visibilityTime: UNDO_DURATION_MS,
        bottomOffset: bottom + SPACING.md,
        props: { onUndo: () => dispatch(undoDeletions()) },
        onHide: () => dispatch(expireUndo()),
      });
    } else if (toast) {
      screenReader.announceMessage(toast.message);
      Toast.show({
        text1: toast.message,
        visibilityTime: MESSAGE_DURATION_MS,
        bottomOffset: bottom + FOOTER_HEIGHT,
        onHide: () => dispatch(dismissToast()),
      });
    } else {
      Toast.hide();
    }
  }, [bottom, deletedCount, dispatch, screenReader, toast]);

  return <Toast config={TOAST_CONFIG} type="card" position="bottom" />;
}
