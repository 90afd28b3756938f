import Factory from 'lucide-react-native/icons/factory';
import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ListGroup,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components/ui';
import type {Role} from '../../../domain/records';
import {useSiteSelection} from '../../../hooks/useSite';
import {useBoundField} from '../../shared/form/fields';

const ROLES: Role[] = ['technician', 'analyst', 'admin'];

function FieldError({error}: {error: string | undefined}) {
  return error ? (
    <AppText variant="secondary" color="alarm" role="alert">
      {error}
    </AppText>
  ) : null;
}

export function RoleField(): ReactElement {
  const {t} = useTranslation();
  const {value, onChange, error} = useBoundField<Role>('role');
  return (
    <>
      <SectionHeader title={t('accounts.role')} />
      <FieldError error={error} />
      <ListGroup>
        {ROLES.map(role => (
          <ListRow
            key={role}
            title={t(`common.role.${role}`)}
            subtitle={t(`accounts.roleHint.${role}`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function SitesField({isOptional}: {isOptional?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {sites} = useSiteSelection();
  const {value, onChange, error} = useBoundField<string[]>(
    'siteIds',
    siteIds =>
      isOptional || siteIds.length > 0 ? undefined : t('accounts.siteRequired'),
  );
  return (
    <>
      <SectionHeader title={t('accounts.sites.title')} />
      <FieldError error={error} />
      <ListGroup>
        {sites.map(site => (
          <SwitchRow
            key={site.id}
            icon={Factory}
            title={site.name}
            value={value.includes(site.id)}
            onChange={() => onChange(xor(value, [site.id]))}
          />
        ))}
      </ListGroup>
    </>
  );
}
