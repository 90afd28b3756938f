import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../../theme';
import {AppText} from './AppText';
import {Column, Row} from './Stack';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** A field's label above it, and its error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column style={styles.frame}>
      <Row gap="sm" wrap>
        <AppText variant="control">{label}</AppText>
        {isOptional && (
          <AppText variant="secondary">{t('common.optional')}</AppText>
        )}
      </Row>
      {children}
      {error ? (
        <AppText variant="secondary" color="alarm" role="alert">
          {error}
        </AppText>
      ) : (
        hint && <AppText variant="secondary">{hint}</AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({frame: {gap: 6, paddingVertical: 2}});

export const useFieldBoxStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputFill,
  },
  focused: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  invalid: {borderColor: colors.alarm},
}));
