import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { Button } from '../common/Button';
import type { BillingActions } from './useBillingActions';

export interface PaywallLinksProps {
  actions: BillingActions;
}

export function PaywallLinks({ actions }: PaywallLinksProps): ReactElement {
  const navigation = useNavigation();
  const { activeAction, startRestore } = actions;
  const appearance = { variant: 'quiet', size: 'inline' } as const;
  return (
    <View style={styles.links}>
      <Button
        {...appearance}
        label="Restore"
        isBusy={activeAction === 'restore'}
        isDisabled={activeAction !== null && activeAction !== 'restore'}
        onPress={startRestore}
      />
      <Button {...appearance} label="Terms" onPress={() => navigation.navigate('Terms')} />
      <Button {...appearance} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.section,
    marginTop: -spacing.md,
  },
});
