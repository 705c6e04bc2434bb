import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { SuspensionNotice } from '@/components/account/suspension-notice';
import { UnverifiedEmailRow } from '@/components/account/unverified-email-row';
import { EmployerOverview } from '@/components/home/employer-overview';
import { FreelancerOverview } from '@/components/home/freelancer-overview';
import { GettingStarted } from '@/components/home/getting-started';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { RejectedPayoutMethodRow } from '@/components/home/rejected-payout-method-row';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { DeletionNotice } from '@/components/privacy/deletion-notice';
import { Column, Row } from '@/components/ui/layout';
import { Avatar } from '@/components/ui/person';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody, TabScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-session';
import { getDashboardQuery } from '@/repositories/dashboard-repository';

const MORNING_HOURS = { start: 4, end: 12 };

function Greeting() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hour = new Date().getHours();
  const isMorning = hour >= MORNING_HOURS.start && hour < MORNING_HOURS.end;
  return (
    <Row gap="md">
      <Avatar person={user} />
      <Column grows>
        <Text variant="caption" color="secondary">
          {t(isMorning ? 'home.greeting.morning' : 'home.greeting.evening')}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {user.name}
        </Text>
      </Column>
    </Row>
  );
}

export function HomeScreen() {
  const role = useCurrentUser().active_role;
  const query = useQuery(getDashboardQuery(role));
  const Overview = role === 'employer' ? EmployerOverview : FreelancerOverview;
  const skeleton = <HomeSkeleton tileCount={role === 'employer' ? 3 : 2} />;

  return (
    <TabScreen title={<Greeting />} action={<NotificationBell />}>
      <QueryView query={query} skeleton={skeleton}>
        {(dashboard) => (
          <ScrollBody
            onRefresh={() => invalidateResources(['dashboard', 'wallet', 'notifications', 'me'])}
          >
            <SuspensionNotice />
            <DeletionNotice />
            <UnverifiedEmailRow />
            {dashboard.has_only_rejected_payout_methods && <RejectedPayoutMethodRow />}
            {dashboard.has_started ? (
              <Overview dashboard={dashboard} />
            ) : (
              <GettingStarted role={role} waitingItems={dashboard.waiting_items} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </TabScreen>
  );
}
