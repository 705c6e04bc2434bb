import { Platform, Share } from 'react-native';

import { shareLink } from '@/adapters/device/share-link';

it('puts the link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://mithaq.example/share/jobs/1';

  await shareLink({ title: 'شعار', url });

  const expectedContent = Platform.OS === 'ios' ? { url } : { message: `شعار\n${url}` };
  expect(share).toHaveBeenCalledWith(expect.objectContaining(expectedContent));
});
