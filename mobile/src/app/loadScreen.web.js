import { useQuery } from '@tanstack/react-query';
import { Home } from '../screens/Home';
import { SignIn } from '../screens/SignIn';
import { QueryView } from '../shared/ui/states';

// A browser must download and parse what it is given, so it gets the first screens first.

const components = { Home: () => Home, SignIn: () => SignIn };
let fetched;

export async function fetchScreens() {
  return (fetched ??= (await import('./screens')).screens);
}

function Later(props) {
  const query = useQuery({ queryKey: ['screens'], queryFn: fetchScreens, initialData: fetched });
  const render = (screens) => {
    const Screen = screens[props.route.name]();
    return <Screen {...props} />;
  };
  return <QueryView query={query}>{render}</QueryView>;
}

export const screenNamed = (name) => components[name]?.() ?? Later;
