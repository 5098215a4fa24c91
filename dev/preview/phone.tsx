import { App } from '../../client/src/App';
import { browserDevice } from '../device';
import { mount } from './mount';

const phone = new URLSearchParams(location.search).get('phone') ?? 'parent';

void mount(<App device={browserDevice(phone)} />);
