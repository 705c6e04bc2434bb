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
        <Button grows requiresNetwork {...approval} />
        {objection && <Button grows requiresNetwork variant="secondary" {...objection} />}
      </Row>
    </Footer>
  );
}
