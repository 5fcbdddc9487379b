import { createContext, use, useState, type ReactNode } from 'react';

import type { SignInResult } from '@/services/account';

/** The sheets on the way from guest to account. One shows at a time, over any screen. */
export type AccountPrompt =
  | { kind: 'limit'; imported?: { saved: number; total: number } }
  | { kind: 'signIn' }
  | { kind: 'otherAccount'; choice: Extract<SignInResult, { outcome: 'otherAccount' }> }
  | { kind: 'upload'; count: number };

type AccountPrompts = { prompt: AccountPrompt | null; show(prompt: AccountPrompt | null): void };

const AccountPromptContext = createContext<AccountPrompts>({ prompt: null, show() {} });

export function AccountPromptProvider({ children }: { children: ReactNode }) {
  const [prompt, show] = useState<AccountPrompt | null>(null);
  return <AccountPromptContext value={{ prompt, show }}>{children}</AccountPromptContext>;
}

export const useAccountPrompt = () => use(AccountPromptContext);
