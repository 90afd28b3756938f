import {useNavigation} from '@react-navigation/native';
import {useSession} from '../../hooks/useSession';
import {startOrResumeRun} from '../../operations/routeRuns';
import {useOperation} from '../shared/useOperation';

/** Returns a function that opens the user's run of a route, and starts one if there is none. */
export function useStartRun(): (routeId: string) => void {
  const navigation = useNavigation();
  const session = useSession();
  const {run} = useOperation();
  return routeId =>
    run(async () => {
      const routeRun = await startOrResumeRun(session, routeId);
      navigation.navigate('RouteRun', {routeRunId: routeRun.id});
    });
}
