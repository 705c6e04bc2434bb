import { useTranslation } from 'react-i18next';

import type { User } from '@/api/session';
import { describeMembership } from '@/components/profiles/describe-membership';
import { StatusPill } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import { updateAccount } from '@/repositories/account-repository';

type Role = User['active_role'];

const ROLES: Role[] = ['freelancer', 'employer'];

function RoleSwitch({ activeRole }: { activeRole: Role }) {
  const { t } = useTranslation();
  const roleChange = useAction(async (role: Role) => {
    await updateAccount({ active_role: role });
    showSuccessToast(t(`account.switched.${role}`));
  });

  return (
    <SegmentedControl
      options={ROLES.map((value) => ({ value, label: t(`account.roles.${value}`) }))}
      value={roleChange.isPending ? roleChange.variables : activeRole}
      onChange={(role) => {
        if (role !== activeRole && !roleChange.isPending) roleChange.mutate(role);
      }}
    />
  );
}

export function AccountSummary() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const person = { ...user, is_verified: user.verify_status === 'verified' };

  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar person={person} />
        <Column grows>
          <PersonName person={person} variant="heading" numberOfLines={2} />
          <Text variant="caption" color="secondary">
            {describeMembership(user.country, user.created_at)}
          </Text>
        </Column>
      </Row>
      {user.is_agent ? (
        <StatusPill label={t('account.roles.agent')} tone="primary" />
      ) : (
        <RoleSwitch activeRole={user.active_role} />
      )}
    </Card>
  );
}
