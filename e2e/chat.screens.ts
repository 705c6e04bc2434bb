import {
  createChat,
  getBubbles,
  getComposer,
  getStatusMark,
  sendMessage,
} from '@/e2e/support/chat';
import { getText } from '@/e2e/support/controls';
import { attachFiles, createPdf } from '@/e2e/support/files';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

test('chat list and thread', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/messages');
  await getText(page, 'متجر إلكتروني للعطور').waitFor();
  await capture(page, 'chat-list');

  await getText(page, 'متجر إلكتروني للعطور').click();
  await getBubbles(page).first().waitFor();
  const peerPage = await openApp(await signInUser('omar@mithaq.test'), page.url());
  await getText(peerPage, t('chat.roles.employer')).waitFor();
  await getComposer(peerPage, t).fill('بانتظارك');
  await getText(page, t('chat.typing')).waitFor();
  await capture(page, 'chat-thread');
});

test('thread with an image', async ({ openApp, capture }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/messages');
  await getText(page, 'تصميم قائمة مشروبات ولوحات عرض').click();
  await getBubbles(page).first().waitFor();
  await capture(page, 'chat-image');
  await captureDataStates(page, capture, 'chat-thread', { showsOneObject: true });
});

test('empty, queued and failed', async ({ openApp, capture, t }) => {
  const { freelancer, chatPath } = await createChat();
  const page = await openApp(freelancer, chatPath);
  await getText(page, t('chat.thread.emptyTitle')).waitFor();
  await capture(page, 'chat-empty');

  await page.context().setOffline(true);
  await sendMessage(page, t, 'السلام عليكم، هذه نماذج من أعمالي السابقة.');
  await attachFiles(page, t, [createPdf('نماذج الأعمال.pdf')]);
  await getComposer(page, t).fill('ويسعدني أن أجيب عن أي سؤال بخصوص المدة أو عدد التعديلات.');
  await capture(page, 'chat-offline');

  await page.context().setOffline(false);
  await attachFiles(page, t, [{ ...createPdf('عرض السعر.pdf'), buffer: Buffer.alloc(0) }]);
  await getText(page, t('files.errors.empty_file')).waitFor();
  await capture(page, 'chat-failed');
});

test('link and draft', async ({ openApp, capture, t }) => {
  const { freelancer, chatPath } = await createChat();
  const page = await openApp(freelancer, chatPath);
  await sendMessage(page, t, 'هذه نماذجي: https://example.com/salma/logos، فما رأيك؟');
  await getStatusMark(page, 'هذه نماذجي', t('chat.status.sent')).waitFor();
  await getComposer(page, t).fill('ويمكنني البدء يوم الأحد.');
  await capture(page, 'chat-link');

  await page.goto('/messages');
  await getText(page, t('chat.list.draft')).waitFor();
  await capture(page, 'chat-list-draft');
});

test('no chats', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/messages');
  await getText(page, t('chat.list.emptyTitle')).waitFor();
  await capture(page, 'chat-list-empty');
  await captureDataStates(page, capture, 'chat-list');
});
