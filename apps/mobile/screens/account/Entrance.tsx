import { useState, type ReactElement } from 'react';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export function Entrance(): ReactElement {
  const [isNew, setIsNew] = useState(false);
  return isNew ? (
    <SignUp onSwitch={() => setIsNew(false)} />
  ) : (
    <SignIn onSwitch={() => setIsNew(true)} />
  );
}
