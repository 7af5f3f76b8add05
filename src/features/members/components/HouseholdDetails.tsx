import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Household } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Notice } from '../../../shared/ui/components/Notice';
import { Section } from '../../../shared/ui/components/Section';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { getDisplayName } from '../domain/getDisplayName';
import { findFormerOwner, listOwnerInvitees } from '../domain/invitee';
import { FormerOwnerCard } from './FormerOwnerCard';
import { InviteSection } from './InviteSection';
import { ResidentRow } from './ResidentRow';

export function HouseholdDetails({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { residents } = household;
  const invitees = listOwnerInvitees(household);
  const formerOwner = findFormerOwner(household);

  if (residents.length === 0 && invitees.length === 0 && !formerOwner) {
    const message = household.archived ? t('household.archived') : t('household.emptyMessage');
    return <EmptyState icon={UsersRound} title={t('household.emptyTitle')} message={message} />;
  }

  return (
    <>
      {formerOwner && <FormerOwnerCard name={household.ownerName} invitee={formerOwner} />}
      {residents
        .filter(resident => resident.isUnlistedOwner)
        .map(owner => (
          <Notice
            key={owner.userId}
            tone="warning"
            icon={TriangleAlert}
            title={t('unlisted.title', { name: getDisplayName(owner) })}
            message={t('unlisted.message')}
          />
        ))}
      {residents.length > 0 && (
        <Section title={t('household.access')}>
          <RowGroup>
            {residents.map(resident => (
              <ResidentRow
                key={resident.userId}
                resident={resident}
                flatLabel={household.label}
                onPress={() => navigation.navigate('Member', { userId: resident.userId })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <InviteSection invitees={invitees} />
    </>
  );
}
