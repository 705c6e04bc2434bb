import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Footer } from '@/components/ui/screen';

type FooterAction = Pick<ButtonProps, 'label' | 'onPress'>;

type ReviewFooterProps = { approval: FooterAction; objection?: FooterAction };

/** The employer's two answers to a submitted milestone or a logged week. */
export function ReviewFooter({ approval, objection }: ReviewFooterProps) {
  return (
    <Footer>
      <Row wraps align="flex-start">
        <View style={styles.approval}>
          <Button requiresNetwork {...approval} />
        </View>
        {objection && (
          <View style={styles.objection}>
            <Button requiresNetwork variant="secondary" {...objection} />
          </View>
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  // Without a flex basis each button keeps its label's width, and wraps at large font scales.
  approval: { flexGrow: 3, maxWidth: '100%' },
  objection: { flexGrow: 1, maxWidth: '100%' },
});
