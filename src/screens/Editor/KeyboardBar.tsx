import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ElementToolbar } from './ElementToolbar';
import { MoreMenu } from './MoreMenu';
import { SuggestionStrip } from './SuggestionStrip';
import { useIsShortWindow } from './useIsShortWindow';

interface Props {
  onOpenTitlePage(): void;
}

/** The rows that sit on the keyboard while the writer types. */
export function KeyboardBar({ onOpenTitlePage }: Props): ReactElement {
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const isSingleRow = useIsShortWindow();

  return (
    <>
      {isMoreOpen && (
        <MoreMenu
          onOpenTitlePage={onOpenTitlePage}
          onClose={() => setIsMoreOpen(false)}
        />
      )}
      <View style={isSingleRow && styles.row}>
        <View style={isSingleRow && styles.half}>
          <SuggestionStrip areSuggestionsHidden={isMoreOpen} />
        </View>
        <View style={isSingleRow && styles.half}>
          <ElementToolbar
            isMoreOpen={isMoreOpen}
            onMoreOpenChange={setIsMoreOpen}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  half: { flex: 1 },
});
