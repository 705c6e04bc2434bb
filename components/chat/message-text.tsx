import { Linking, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import type { ColorName } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { detectTextDirection, isolateLeftToRight, markParagraphs } from '@/utils/bidi';

// The last character excludes punctuation, which belongs to the sentence around the URL.
const URL_PATTERN = /(https?:\/\/[^\s<>«»،؛]*[^\s<>«»،؛؟.,:;!?)'"])/i;

function isPlainText(part: string): boolean {
  return !URL_PATTERN.test(part);
}

/** A message in the direction of its own language, with pressable web addresses. */
export function MessageText({ text, color }: { text: string; color: ColorName }) {
  // A URL's segments would count as Latin words and reverse a short Arabic message.
  const plainText = text.split(URL_PATTERN).filter(isPlainText).join(' ');
  const direction = detectTextDirection(plainText, useDirection());
  const parts = markParagraphs(text, direction).split(URL_PATTERN);

  return (
    <Text selectable align="content" direction={direction} color={color}>
      {parts.map((part, index) =>
        isPlainText(part) ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            direction="ltr"
            color={color}
            style={styles.link}
            onPress={() => Linking.openURL(part).catch(showErrorToast)}
          >
            {isolateLeftToRight(part)}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
