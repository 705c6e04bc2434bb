export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_FILES_PER_PICK = 10;

export const CHAT_SIZES = { attachmentWidth: 220, maxComposerHeight: 148 };
