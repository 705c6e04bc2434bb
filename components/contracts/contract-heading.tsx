import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ProfileLink } from '@/components/profiles/profile-link';
import { StatusPill } from '@/components/ui/badges';
import { Column, Row, TrailingRow } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { UserText } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import type { ContractSummary } from '@/repositories/contract-repository';

const STATUS_TONES: Record<Schemas['ContractStatus'], Tone> = {
  awaiting_payment: 'warning',
  active: 'success',
  paused: 'warning',
  disputed: 'danger',
  completed: 'primary',
  cancelled: 'neutral',
};

export function ContractTitle({ contract }: { contract: ContractSummary }) {
  const { t } = useTranslation();
  const pill = (
    <StatusPill
      label={t(`contracts.statuses.${contract.status}`)}
      tone={STATUS_TONES[contract.status]}
    />
  );
  return (
    <TrailingRow align="flex-start" trailing={pill}>
      <UserText variant="heading" align="start">
        {contract.title}
      </UserText>
    </TrailingRow>
  );
}

function getOtherRole(contract: ContractSummary): Schemas['Role'] {
  return contract.role === 'employer' ? 'freelancer' : 'employer';
}

export function OtherPartyLink({ contract }: { contract: ContractSummary }) {
  const role = getOtherRole(contract);
  return (
    <Column grows>
      <ProfileLink userId={contract[role].id} userRole={role}>
        <OtherParty contract={contract} size="sm" />
      </ProfileLink>
    </Column>
  );
}

export function OtherParty({ contract, size }: { contract: ContractSummary; size: 'xs' | 'sm' }) {
  const person = contract[getOtherRole(contract)];
  return (
    <Row>
      <Avatar person={person} size={size} />
      <PersonName person={person} variant={size === 'xs' ? 'detail' : 'body'} weight="medium" />
    </Row>
  );
}
