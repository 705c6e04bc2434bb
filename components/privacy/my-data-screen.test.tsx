import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { MyDataScreen } from '@/components/privacy/my-data-screen';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const URI = 'file:///cache/export.json';

async function exportData(status: number) {
  jest.mocked(getAdapters().files.downloadFile).mockResolvedValue({ status, uri: URI });
  renderScreen(<MyDataScreen />);
  await userEvent.press(screen.getByRole('button', { name: i18n.t('privacy.export.submit') }));
}

it('passes the downloaded file to the share sheet', async () => {
  await exportData(200);

  await waitFor(() =>
    expect(getAdapters().files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: URI, contentType: 'application/json' }),
    ),
  );
});

it('explains the rate limit and shares nothing', async () => {
  await exportData(429);

  expect(await screen.findByText(i18n.t('common.errors.throttled'))).toBeOnTheScreen();
  expect(getAdapters().files.shareFile).not.toHaveBeenCalled();
});
