import { mountDevApp } from './mountDevApp';

mountDevApp();
