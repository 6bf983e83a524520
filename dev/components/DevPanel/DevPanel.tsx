import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, useColorScheme, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppThemeContext, appThemes } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { SegmentedChips } from '@/ui/SegmentedChips';

import type { DevApp } from '../../session/launchDevApp';
import { AccessorySection } from './AccessorySection';
import { BillingSection } from './BillingSection';
import { styles } from './DevPanel.styles';
import { DeviceSection } from './DeviceSection';
import { FixtureSection } from './FixtureSection';
import { HomeSection } from './HomeSection';

const SECTIONS = {
  Fixture: FixtureSection,
  Accessory: AccessorySection,
  Home: HomeSection,
  Billing: BillingSection,
  Device: DeviceSection,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_OPTIONS = (Object.keys(SECTIONS) as SectionName[]).map((name) => ({
  value: name,
  label: name,
}));

export function DevPanel({ devApp }: { devApp: DevApp }): ReactElement {
  const theme = appThemes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [isOpen, setIsOpen] = useState(false);
  const [sectionName, setSectionName] = useState<SectionName>('Fixture');
  const Section = SECTIONS[sectionName];
  const closePanel = () => setIsOpen(false);

  return (
    <AppThemeContext value={theme}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        testID="dev-panel-handle"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={[styles.grip, { backgroundColor: theme.colors.outline }]} />
      </Pressable>
      <Modal
        visible={isOpen}
        transparent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={closePanel}
      >
        <SafeAreaProvider style={[styles.backdrop, { backgroundColor: theme.colors.scrim }]}>
          <SafeAreaView style={[styles.panel, { backgroundColor: theme.colors.background }]}>
            <View style={styles.header}>
              <AppText variant="heading">Dev panel</AppText>
              <Button label="Close" variant="text" onPress={closePanel} />
            </View>
            <ScrollView
              automaticallyAdjustKeyboardInsets
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <SegmentedChips
                label="Section"
                options={SECTION_OPTIONS}
                value={sectionName}
                onChange={setSectionName}
                tone="cool"
              />
              <Section devApp={devApp} />
            </ScrollView>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </AppThemeContext>
  );
}
