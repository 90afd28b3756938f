import 'react-native-get-random-values';
import {createApi} from './src/api/Api';
import {createNativeServices} from './src/platform/native';
import {registerApp} from './src/registerApp';

registerApp({...createNativeServices(), createApi});
