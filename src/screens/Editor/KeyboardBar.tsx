import { useState, type ReactElement } from 'react';
import { ElementToolbar } from './ElementToolbar';
import { MoreMenu } from './MoreMenu';
import { SuggestionStrip } from './SuggestionStrip';

interface Props {
  onOpenTitlePage(): void;
}

/** The rows that sit on the keyboard while the writer types. */
export function KeyboardBar({ onOpenTitlePage }: Props): ReactElement {
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  return (
    <>
      {isMoreOpen && (
        <MoreMenu
          onOpenTitlePage={onOpenTitlePage}
          onClose={() => setIsMoreOpen(false)}
        />
      )}
      <SuggestionStrip areSuggestionsHidden={isMoreOpen} />
      <ElementToolbar
        isMoreOpen={isMoreOpen}
        onMoreOpenChange={setIsMoreOpen}
      />
    </>
  );
}
