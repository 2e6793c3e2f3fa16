import type { Beat } from '../../../beats/beat';

export interface SheetProps {
  isVisible: boolean;
  onClose(): void;
}

export interface BeatSheetProps extends SheetProps {
  beat: Beat;
}
