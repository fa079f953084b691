import { useState } from 'react';

import { CodeStep } from './signIn/CodeStep';
import { DestinationStep } from './signIn/DestinationStep';

export function SignInScreen() {
  const [destination, setDestination] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  if (codeSent) return <CodeStep destination={destination} onChangeDestination={() => setCodeSent(false)} />;
  return (
    <DestinationStep
      initial={destination}
      onSent={(sentTo) => {
        setDestination(sentTo);
        setCodeSent(true);
      }}
    />
  );
}
