import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { Page } from '@/components/Page';
import { PageTitle } from '@/components/PageTitle';
import { Text } from '@/components/Text';
import { useAppState, useRuntime } from '@/store/hooks';
import { IdentityCard } from './IdentityCard';
import { PreferenceRows } from './PreferenceRows';
import { QuickAmountList } from './QuickAmountList';

export function ProfileScreen(): ReactNode {
  const { appVersion } = useRuntime().device;
  const profile = useAppState((state) => state.profile);
  return (
    <Page>
      <PageTitle title="Profile" />
      {profile && <IdentityCard profile={profile} />}
      <PreferenceRows />
      <QuickAmountList />
      <GroupHeading title="About" detail={`Brimful ${appVersion}`} />
      <Card>
        <Text variant="caption" color="secondaryText">
          Your records are kept on this phone, and in its own backup if you use one. Brimful has no
          account and sends nothing anywhere.
        </Text>
      </Card>
    </Page>
  );
}
