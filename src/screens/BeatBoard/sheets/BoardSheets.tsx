import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { type SheetRequest, useBeats, useBoardSession } from '../BoardSession';
import { AppendHeadingSheet } from './AppendHeadingSheet';
import { BeatFormSheet } from './BeatFormSheet';
import { BeatMenu } from './BeatMenu';
import { HeadingPicker } from './HeadingPicker';
import { MoveSheet } from './MoveSheet';

interface Props {
  request: SheetRequest;
}

function RequestedSheet({ request }: Props): ReactElement {
  const { board } = useBoardSession();
  const [isVisible, setIsVisible] = useState(true);
  const sheetProps = { isVisible, onClose: () => setIsVisible(false) };
  // The sheet stays open when its card is deleted, also by another device.
  const beat =
    useBeats().find(({ id }) => id === request.beat?.id) ?? request.beat;

  if (!beat || request.name === 'form') {
    return <BeatFormSheet {...sheetProps} beat={request.beat} />;
  }
  switch (request.name) {
    case 'menu':
      return <BeatMenu {...sheetProps} beat={beat} />;
    case 'append':
      return <AppendHeadingSheet {...sheetProps} beat={beat} />;
    case 'move':
      return <MoveSheet {...sheetProps} beat={beat} />;
    case 'link':
      return (
        <HeadingPicker
          {...sheetProps}
          content={request.beat ?? beat}
          onSelect={anchor => board.updateBeat(beat.id, anchor)}
        />
      );
  }
}

/** A sheet must have left the screen before it opens another. */
export function BoardSheets(): ReactElement | null {
  const request = useStore(useBoardSession().interaction, state => state.sheet);
  return request && <RequestedSheet key={request.key} request={request} />;
}
