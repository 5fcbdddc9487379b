import { useState } from 'react';

import { useAccountPrompt } from '@/context/account-prompt-context';
import { useAccount } from '@/hooks/use-account';

import { AccountSheet } from './account-sheet';
import { SignInSheet } from './sign-in-sheet';

/** Shows the sheet that was asked for, or else asks once to renew an expired session. */
export function AccountPrompts({ onCamera }: { onCamera: boolean }) {
  const { prompt } = useAccountPrompt();
  const { account, expired } = useAccount();
  const [declinedSession, setDeclinedSession] = useState<string>();

  if (prompt) return <AccountSheet key={prompt.kind} prompt={prompt} />;
  if (!expired || onCamera || declinedSession === account?.signedInAt) return null;
  return <SignInSheet onClose={() => setDeclinedSession(account?.signedInAt)} />;
}
