import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SosButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      label={t('sos.buttonLabel')}
      onPress={() => navigation.navigate('Sos')}
      style={styles.button}
    >
      <AppText variant="label" color="statusError" style={styles.title}>
        {t('sos.title')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline, typography }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.statusErrorContainer,
    ...outline,
  },
  title: { fontFamily: typography.title.fontFamily },
}));
