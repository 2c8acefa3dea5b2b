import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { RadioRow, SwitchRow } from '../../components/SelectionRows';
import { useSettingsStore } from '../../storage/settingsStore';

const TEXT_SCALES = [1, 1.25, 1.5, 2];
const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'cs'] as const;

export function DisplaySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <Screen title={t('settings.display')}>
      <SectionHeader title={t('settings.textSize')} />
      <ChipGroup
        isGrid
        label={t('settings.textSize')}
        options={TEXT_SCALES.map((value) => ({
          value,
          title: t('settings.percent', { percent: value * 100 }),
        }))}
        value={settings.textScale}
        onChange={(textScale) => useSettingsStore.setState({ textScale })}
      />
      <AppText variant="secondary" color="foregroundMuted">
        {t('settings.textSizeHint')}
      </AppText>
      <ListGroup>
        <SwitchRow
          icon="contrast"
          title={t('settings.highContrast')}
          subtitle={t('settings.highContrastHint')}
          isOn={settings.highContrast}
          onChange={(highContrast) => useSettingsStore.setState({ highContrast })}
        />
      </ListGroup>
      <SectionHeader title={t('settings.theme')} />
      <ListGroup role="radiogroup" aria-label={t('settings.theme')}>
        {THEMES.map((theme) => (
          <RadioRow
            key={theme}
            title={t(`settings.themes.${theme}`)}
            isSelected={settings.theme === theme}
            onSelect={() => useSettingsStore.setState({ theme })}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('settings.language')} />
      <ListGroup role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={t(`settings.languages.${language}`)}
            isSelected={settings.language === language}
            onSelect={() => useSettingsStore.setState({ language })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
