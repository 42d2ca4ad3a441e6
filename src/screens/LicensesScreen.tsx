import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/common/Banner';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionHeader } from '../components/common/SectionHeader';
import { LoadingView } from '../components/common/StatusView';
import { useListPadding } from '../components/common/useListPadding';
import { LicenseRow, buildLicenseItems } from '../components/settings/LicenseRows';
import { SettingsSection } from '../components/settings/SettingsSection';
import { useGetLibraryNoticesQuery, useGetMapNoticesQuery } from '../store/licenseQueries';
import { spacing } from '../theme/layout';

export function LicensesScreen(): ReactElement {
  const listPadding = useListPadding();
  const mapQuery = useGetMapNoticesQuery();
  const libraryQuery = useGetLibraryNoticesQuery();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  const items = useMemo(
    () => buildLicenseItems([...(mapQuery.data ?? []), ...(libraryQuery.data ?? [])], expandedName),
    [mapQuery.data, libraryQuery.data, expandedName],
  );
  const failedQuery = [mapQuery, libraryQuery].find(query => query.isError);
  return (
    <Screen>
      <ScreenHeader title="Licences and credits" />
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({ item }) => <LicenseRow item={item} onExpand={setExpandedName} />}
        contentContainerStyle={listPadding}
        ListHeaderComponent={
          <View style={styles.header}>
            <DataCredits />
            <SectionHeader title="Software" />
            {failedQuery && (
              <Banner
                icon={CircleAlert}
                tone="error"
                message="Some notices couldn’t be loaded."
                action={{ label: 'Try again', onPress: failedQuery.refetch }}
              />
            )}
          </View>
        }
        ListFooterComponent={
          libraryQuery.isLoading ? <LoadingView label="Loading licences" /> : null
        }
      />
    </Screen>
  );
}

function DataCredits(): ReactElement {
  return (
    <SettingsSection title="Data">
      <ListGroup>
        <ListRow
          icon={MapPin}
          label="Place names by GeoNames"
          description="From geonames.org, filtered and rounded. Licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0)."
        />
        <ListRow
          icon={MapIcon}
          label="Maps by Google"
          description="Map data and imagery belong to Google and the providers named on each map."
        />
      </ListGroup>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingVertical: spacing.sm },
});
