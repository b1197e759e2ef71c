import { zodResolver } from '@hookform/resolvers/zod';
import { Email } from '@tenant-resident/contract';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAuth } from '../../context/auth';
import { FormText, SubmitButton } from '../shared/fields';
import { GatePage } from '../shared/GatePage';
import { useAction } from '../shared/useAction';
import { useSubmit } from '../shared/useSubmit';

const Address = z.object({ email: Email });

function LocalSignIn(): ReactElement {
  const { signIn } = useAuth();
  const form = useForm({ resolver: zodResolver(Address), defaultValues: { email: '' } });
  const submit = useSubmit(form, ({ email }) => signIn(email));
  return (
    <>
      <FormText
        control={form.control}
        name="email"
        label="E-mail"
        hint="Local mode takes any address, without a password."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit.submit}
      />
      <SubmitButton label="Continue" {...submit} />
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { signIn, asksForAddress } = useAuth();
  const { running, run } = useAction();
  const [started, setStarted] = useState(false);

  function start(): Promise<void> {
    setStarted(true);
    return run('sign-in', () => signIn());
  }
  return (
    <GatePage title="Tenant Resident">
      <Text color="muted">Your documents, your repair requests and your building’s board, in one place.</Text>
      {started && asksForAddress ? (
        <LocalSignIn />
      ) : (
        <Button preset="primary" label="Sign in" busy={running !== undefined} onPress={start} />
      )}
    </GatePage>
  );
}
