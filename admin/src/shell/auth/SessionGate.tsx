import { Anchor, Center, Container, Loader, Modal, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import {
  getAccountOptions,
  getAdminDistrictOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { isSessionError } from '../../api/problems';
import { SessionContext } from '../../api/session';
import { QueryBoundary } from '../../components/QueryBoundary';
import { AuthLayout } from './AuthLayout';
import { SignInForm } from './SignInForm';

// Above any dialog that was open when the session ended.
const SIGN_IN_Z_INDEX = 1000;

/** Asks for sign-in. When a session ends, `children` stay mounted, so a form keeps its text. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const accountQuery = useQuery({
    ...getAccountOptions(),
    // A refetch without data clears the error, which would unmount the half-filled sign-in form.
    refetchOnWindowFocus: (query) => query.state.data !== undefined,
  });
  const account = accountQuery.data;
  const districtQuery = useQuery({ ...getAdminDistrictOptions(), enabled: account !== undefined });
  const district = districtQuery.data;
  const session = useMemo(() => account && district && { account, district }, [account, district]);
  const isSignedOut = isSessionError(accountQuery.error);

  if (session) {
    return (
      <SessionContext value={session}>
        {children}
        <Modal
          opened={isSignedOut}
          onClose={accountQuery.refetch}
          title={t('sessionEnded')}
          zIndex={SIGN_IN_Z_INDEX}
          overlayProps={{ blur: 12 }}
        >
          <Stack>
            <Text>{t('sessionEndedText')}</Text>
            <SignInForm email={session.account.email} />
            <Anchor href="/" ta="center">
              {t('signOut')}
            </Anchor>
          </Stack>
        </Modal>
      </SessionContext>
    );
  }
  if (isSignedOut) {
    return (
      <AuthLayout title={t('signIn')} text={t('signInText')}>
        <SignInForm />
        <Anchor component={Link} to="/forgot-password" ta="center">
          {t('forgotPassword')}
        </Anchor>
      </AuthLayout>
    );
  }
  const pendingQuery = account ? districtQuery : accountQuery;
  return pendingQuery.isError ? (
    <Container component="main" size="sm" py="xl">
      <QueryBoundary<unknown> query={pendingQuery}>{() => null}</QueryBoundary>
    </Container>
  ) : (
    <Center h="100dvh" role="status" aria-label={t('common:loading')} aria-busy>
      <Loader />
    </Center>
  );
}
