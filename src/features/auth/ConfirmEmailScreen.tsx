import { type ReactNode, useState } from 'react';

import { Button, ButtonRow, ScreenHeader } from '@/components';
import { useProfile } from '@/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasJustConfirmedEmail, signedOut } from '@/store/session';
import { getFirstName } from '@/utils/names';

import { AuthScreen } from './AuthScreen';
import { ConfirmCodeForm } from './ConfirmCodeForm';
import { CorrectEmailSheet } from './CorrectEmailSheet';
import { DeleteAccountButton } from './DeleteAccountButton';

export function ConfirmEmailScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const user = useProfile();
  const isConfirmed = useAppSelector(selectHasJustConfirmedEmail);
  const [isCorrectingEmail, setIsCorrectingEmail] = useState(false);
  if (!user) return null;

  const links = (
    <>
      <Button
        label="Wrong address? Change it"
        variant="text"
        onPress={() => setIsCorrectingEmail(true)}
      />
      <ButtonRow>
        <Button label="Sign out" variant="textNeutral" onPress={() => dispatch(signedOut())} />
        <DeleteAccountButton />
      </ButtonRow>
    </>
  );

  const introduction = isConfirmed
    ? {
        title: 'You’re all set',
        subtitle: `Welcome to Upcourt, ${getFirstName(user.displayName)}.`,
      }
    : { title: 'Check your email', subtitle: 'We sent a 6-digit code to', email: user.email };

  return (
    <AuthScreen
      {...introduction}
      header={<ScreenHeader title="Confirm email" left={null} />}
      links={!isConfirmed && links}
    >
      <ConfirmCodeForm key={user.email} isConfirmed={isConfirmed} />
      <CorrectEmailSheet
        visible={isCorrectingEmail}
        currentEmail={user.email}
        onClose={() => setIsCorrectingEmail(false)}
      />
    </AuthScreen>
  );
}
