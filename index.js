import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createServices } from './src/api/createServices';

const services = createServices();

AppRegistry.registerComponent(name, () => () => <App {...services} />);
