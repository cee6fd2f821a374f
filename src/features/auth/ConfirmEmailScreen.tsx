import { type ReactNode, useState } from 'react';

import { Button, ButtonRow, ScreenHeader } from '@/components';
import { useProfile } from '@/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasJustConfirmedEmail, signedOut } from '@/store/session';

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

  return (
    <AuthScreen
      title={isConfirmed ? 'You’re all set' : 'Check your email'}
      subtitle={
        isConfirmed
          ? `Welcome to Upcourt, ${user.displayName}.`
          : `We sent a 6-digit code to ${user.email}.`
      }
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
