import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ProfileLink } from '@/components/profiles/profile-link';
import { StatusPill } from '@/components/ui/badges';
import { Column, Row } from '@/components/ui/layout';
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
  return (
    <Row align="flex-start">
      <Column grows>
        <UserText variant="heading" align="start">
          {contract.title}
        </UserText>
      </Column>
      <StatusPill
        label={t(`contracts.statuses.${contract.status}`)}
        tone={STATUS_TONES[contract.status]}
      />
    </Row>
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
        <Row>
          <OtherParty contract={contract} size="sm" />
        </Row>
      </ProfileLink>
    </Column>
  );
}

export function OtherParty({ contract, size }: { contract: ContractSummary; size: 'xs' | 'sm' }) {
  const person = contract[getOtherRole(contract)];
  return (
    <Row grows>
      <Avatar person={person} size={size} />
      <PersonName person={person} variant={size === 'xs' ? 'detail' : 'body'} weight="medium" />
    </Row>
  );
}
