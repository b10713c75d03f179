import type { User } from '@kinroam/domain/membership';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/Banner';
import { ListGroup, ListRow } from '../../components/ListRow';
import { PublicPageLinks } from '../../components/PublicPageLinks';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { AccountDataSection } from '../../features/account/AccountDataSection';
import { EmailVerificationBanner } from '../../features/auth/EmailVerificationBanner';
import { GuestInvitation } from '../../features/auth/GuestInvitation';
import { SignOutRow } from '../../features/auth/SignOutRow';
import { useAccess } from '../../features/auth/useAccess';
import { useSession } from '../../features/auth/useSession';
import { FamilySummary } from '../../features/family/FamilySummary';
import { ModerationQueueRow } from '../../features/moderation/ModerationQueueRow';
import { AppearanceSection } from '../../features/profile/AppearanceSection';
import { MemberStatusBanner } from '../../features/profile/MemberStatusBanner';
import { ProfileHeader } from '../../features/profile/ProfileHeader';
import { OwnReviewsRow } from '../../features/reviews/OwnReviewsRow';
import { SavedPlacesRow } from '../../features/saved-places/SavedPlacesRow';
import { useSavedPlaces } from '../../features/saved-places/useSavedPlaces';
import { ExportSavedPlacesRow } from '../../features/trips/sharing/ExportSavedPlacesRow';
import { useAppNavigation } from '../routes';

function MemberSections({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { savedPlaces } = useSavedPlaces();
  return (
    <>
      <OfflineBanner />
      <ProfileHeader user={user} />
      <MemberStatusBanner status={user.memberStatus} />
      <EmailVerificationBanner />
      <ModerationQueueRow />
      <FamilySummary />
      <Section title={t('profile.sections.places')}>
        <ListGroup>
          <SavedPlacesRow />
          {savedPlaces.length > 0 && <ExportSavedPlacesRow />}
          <OwnReviewsRow />
        </ListGroup>
      </Section>
    </>
  );
}

function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isAllowed: isMember } = useAccess('reader');
  return (
    <Section title={t('profile.sections.account')}>
      <ListGroup>
        {isMember && (
          <ListRow
            icon={Bell}
            title={t('profile.notificationSettings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        {isMember && (
          <ListRow
            icon={UserX}
            title={t('profile.blockedMembers')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        )}
        <ListRow
          icon={KeyRound}
          title={t('profile.changePassword')}
          onPress={() => navigation.navigate('NewPassword')}
        />
        <SignOutRow />
      </ListGroup>
    </Section>
  );
}

function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('profile.sections.about')}>
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title={t('family.setup.rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow icon={Info} title={t('profile.about.title')} onPress={() => navigation.navigate('About')} />
      </ListGroup>
      <PublicPageLinks isCompact pageNames={['privacy', 'contact']} />
    </Section>
  );
}

export function ProfileTabScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId, user } = useSession();
  return (
    <Screen isTab title={t('common.tabs.Profile')}>
      {user?.memberStatus ? (
        <MemberSections user={user} />
      ) : (
        <GuestInvitation
          scene="playground"
          title={t('profile.guestTitle')}
          message={t('profile.guestMessage')}
        />
      )}
      <AppearanceSection />
      {userId !== null && <AccountSection />}
      {userId !== null && <AccountDataSection />}
      <AboutSection />
    </Screen>
  );
}
