import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal, Platform, Text } from 'react-native';
import { themes } from '../../theme/palettes';
import { ThemeContext } from '../../theme/useTheme';
import { ToastProvider } from '../toast';
import { DISMISSAL_TIMEOUT_MS, Overlay } from './Overlay';
import { OverlayHost } from './OverlayHost';
import { TextInput } from './TextInput';

const ANIMATION_MS = 300;

function Providers({ children }: { children: ReactElement }) {
  return (
    <ThemeContext value={themes.light}>
      <ToastProvider>
        <OverlayHost>{children}</OverlayHost>
      </ToastProvider>
    </ThemeContext>
  );
}

function TestOverlay(props: {
  isVisible: boolean;
  onHidden?(): void;
  children: ReactElement;
}) {
  return <Overlay placement="center" onClose={() => {}} {...props} />;
}

function Siblings({ visibleName }: { visibleName: string }) {
  return ['menu', 'dialog'].map(name => (
    <TestOverlay key={name} isVisible={name === visibleName}>
      <Text>{name}</Text>
    </TestOverlay>
  ));
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function replaceMenuWithDialog() {
  render(<Siblings visibleName="menu" />, { wrapper: Providers });
  await advanceTime(ANIMATION_MS);
  screen.rerender(<Siblings visibleName="dialog" />);
  await advanceTime(ANIMATION_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  test('the next overlay waits for the native dismissal', async () => {
    await replaceMenuWithDialog();
    expect(screen.queryByText('dialog')).toBeNull();

    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
    expect(screen.getByText('dialog')).toBeTruthy();
  });

  test('a dismissal that is never reported does not block the next overlay', async () => {
    await replaceMenuWithDialog();
    await advanceTime(DISMISSAL_TIMEOUT_MS);
    expect(screen.getByText('dialog')).toBeTruthy();
  });

  test('a nested overlay closes before its parent', async () => {
    const createOverlays = (isVisible: boolean) => (
      <TestOverlay isVisible={isVisible}>
        <TestOverlay isVisible>
          <Text>dialog</Text>
        </TestOverlay>
      </TestOverlay>
    );
    render(createOverlays(true), { wrapper: Providers });
    await advanceTime(ANIMATION_MS);
    screen.rerender(createOverlays(false));
    await advanceTime(ANIMATION_MS);

    const modals = screen.UNSAFE_getAllByType(Modal);
    expect(modals.map(modal => modal.props.visible)).toEqual([true, false]);
  });
});

describe('on Android', () => {
  test('an input takes the focus only after its overlay has entered', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(
      <TestOverlay isVisible>
        <TextInput autoFocus testID="title" />
      </TestOverlay>,
      { wrapper: Providers },
    );
    expect(screen.getByTestId('title').props.autoFocus).toBe(false);

    await advanceTime(ANIMATION_MS);
    expect(screen.getByTestId('title').props.autoFocus).toBe(true);
  });
});
