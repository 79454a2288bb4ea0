import { AppText } from './AppText';

/** The title of a dialog, a sheet or an empty state. */
export function Heading({ isCentered, children }: { isCentered?: boolean; children: string }) {
  return (
    <AppText role="heading" variant="headlineSmall" scaleLimit="dense" isCentered={isCentered}>
      {children}
    </AppText>
  );
}
