import { screen } from '@testing-library/react-native';

import { ProgressBar } from './ProgressBar';
import { renderComponent } from '../../test/render-component';

it.each([
  [0.26, 26],
  [1.4, 100],
  [NaN, 0],
])('reports a progress of %d as %d percent', async (progress, expected) => {
  await renderComponent(<ProgressBar progress={progress} label="Cloud storage" />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});
