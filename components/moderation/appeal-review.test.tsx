import { screen } from '@testing-library/react-native';

import { AppealReview } from '@/components/moderation/appeal-review';
import { createAgentCase } from '@/dev/testing/agent';
import { apiServer, http } from '@/dev/testing/api-server';
import { createSanction, serveCaseSanctions } from '@/dev/testing/moderation';
import { renderScreen } from '@/dev/testing/render';
import type { CaseReport } from '@/repositories/moderation-repository';

const AGENT_CASE = createAgentCase();
const SANCTION = createSanction();
const REPORT: CaseReport = {
  id: 'report-1',
  reporter: { ...AGENT_CASE.requester, id: 'user-3', name: 'دينا' },
  reason: 'off_platform',
  note: 'طلب مني رقم حسابي.',
  title: SANCTION.title,
  text: SANCTION.text,
  attachments: [],
  created_at: SANCTION.created_at,
};

function renderReview(appealTicketId: string) {
  const onView = jest.fn();
  serveCaseSanctions([{ ...SANCTION, appeal_ticket_id: appealTicketId }]);
  apiServer.use(
    http.get('/agent/cases/{case_id}/report', ({ response }) => {
      onView();
      return response(200).json({
        kind: 'job',
        report_count: 1,
        reports: [REPORT],
        earlier_sanction_count: 1,
      });
    }),
  );
  renderScreen(<AppealReview agentCase={AGENT_CASE} />);
  return onView;
}

it('shows the reports behind the appealed decision', async () => {
  renderReview(AGENT_CASE.subject_id);

  expect(await screen.findByText(REPORT.note)).toBeOnTheScreen();
});

it('requests no reports for a decision that another ticket appeals', async () => {
  const onView = renderReview('another-ticket');

  await screen.findByText(SANCTION.text);

  expect(onView).not.toHaveBeenCalled();
});
