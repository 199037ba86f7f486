import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DisclaimerStepScreen } from '@/screens/onboarding/DisclaimerStepScreen';

jest.mock('@/store/selectors', () => ({ useAppContext: () => ({ services: {} }) }));
jest.mock('@/components/onboarding/OnboardingHeader', () => ({ OnboardingHeader: () => null }));
jest.mock('@/components/onboarding/OnboardingFlowProvider', () => ({
  useOnboardingFlow: () => ({ disclaimerAcceptedAt: null }),
}));

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};
const ERROR_TEXT = 'Tick the box to continue.';

it.each([
  { scrollHeight: 416, expectedOffsets: [] },
  { scrollHeight: 1200, expectedOffsets: [320, 640, 800] },
])(
  'scrolls $scrollHeight pt of content to $expectedOffsets before it displays the error',
  ({ scrollHeight, expectedOffsets }) => {
    const navigate = jest.fn();
    render(
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <DisclaimerStepScreen navigation={{ navigate }} />
      </SafeAreaProvider>,
    );
    // The preset's ScrollView has no layout.
    const viewport = { scrollTop: 0, clientHeight: 400, scrollHeight };
    Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
      getNativeScrollRef: () => viewport,
      scrollTo({ y }) {
        viewport.scrollTop = Math.min(y, scrollHeight - viewport.clientHeight);
      },
    });
    const nextButton = screen.getByRole('button', { name: 'Next' });

    for (const expectedOffset of expectedOffsets) {
      fireEvent.press(nextButton);
      expect(viewport.scrollTop).toBe(expectedOffset);
      expect(screen.queryByText(ERROR_TEXT)).toBeNull();
    }
    fireEvent.press(nextButton);

    expect(screen.getByText(ERROR_TEXT)).toBeVisible();
    expect(navigate).not.toHaveBeenCalled();
  },
);
