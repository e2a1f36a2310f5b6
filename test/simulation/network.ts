import { getAdapter, type AxiosAdapter, type AxiosResponse } from 'axios';

import { closeWorkspace } from '../../src/services/session/workspace';
import { observeResponse, runMidnightJob } from './arrivals';
import type { Phone, Simulation } from './types';

interface Exchange {
  simulation: Simulation;
  phone: Phone;
  sendRequest(): Promise<AxiosResponse>;
}

type Fault = (exchange: Exchange) => Promise<AxiosResponse>;

const FAULT_PROBABILITY = 0.3;
const PAGE_SIZES = [5, 30, 2000];
const sendOverHttp = getAdapter('http');

function dropRequest(): Promise<never> {
  return Promise.reject(new Error('No response'));
}

async function loseResponse({ sendRequest }: Exchange): Promise<never> {
  await sendRequest();
  return dropRequest();
}

/** The copies arrive one after the other, and the seed decides whose response the phone gets. */
async function duplicateRequest({ simulation, sendRequest }: Exchange): Promise<AxiosResponse> {
  return simulation.random.pickItem([await sendRequest(), await sendRequest()]);
}

function delayRequest({ simulation, sendRequest }: Exchange): Promise<never> {
  simulation.delayedRequests.push(sendRequest);
  return dropRequest();
}

async function failInProxy({ sendRequest }: Exchange): Promise<AxiosResponse> {
  return { ...(await sendRequest()), status: 504, data: 'Gateway Timeout' };
}

/** The next step of this phone restarts the app. */
async function killApp(exchange: Exchange): Promise<never> {
  await closeWorkspace(exchange.phone.runtime);
  return loseResponse(exchange);
}

async function delayResponse({ simulation, phone, sendRequest }: Exchange): Promise<AxiosResponse> {
  const response = await sendRequest();
  // A slow response would leave a wrong clock seconds off, which is the interval between actions.
  const isClockMeasured = phone.runtime.clock.getNow().getTime() === simulation.now;
  if (isClockMeasured) await simulation.runConcurrentStep(phone);
  return response;
}

const FAULTS: [Fault, number][] = [
  [dropRequest, 1],
  [loseResponse, 2],
  [duplicateRequest, 2],
  [delayRequest, 1],
  [failInProxy, 1],
  [killApp, 1],
  [delayResponse, 5],
];

export function createFaultyAdapter(simulation: Simulation, phone: Phone): AxiosAdapter {
  const { random } = simulation;
  return (config) => {
    const route = `${config.method} ${config.url}`;
    const hasSmallPages = simulation.hasFaults && config.url === '/sync';
    const params = hasSmallPages
      ? { ...config.params, limit: random.pickItem(PAGE_SIZES) }
      : config.params;

    const memberId = phone.runtime.workspace?.memberId;
    let isObserved = false;

    async function sendRequest(): Promise<AxiosResponse> {
      await simulation.backend.freezeClock(simulation.now);
      const response = await sendOverHttp({ ...config, params, proxy: false, maxRedirects: 0 });
      if (response.status >= 500)
        simulation.violations.push(`${route} answered ${response.status}`);
      // A duplicated request is one action.
      if (isObserved) return response;
      isObserved = response.status < 300;
      await runMidnightJob(simulation);
      if (response.status < 300) await observeResponse(simulation, response, memberId);
      return response;
    }

    if (!simulation.hasFaults) return sendRequest();
    if (!phone.isOnline) return dropRequest();
    if (!random.getBoolean(FAULT_PROBABILITY)) return sendRequest();
    const injectFault = random.pickWeighted(FAULTS);
    simulation.recordEvent(`fault ${injectFault.name}`, `${phone.name} ${route}`);
    return injectFault({ simulation, phone, sendRequest });
  };
}
