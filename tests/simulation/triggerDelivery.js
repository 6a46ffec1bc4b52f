import { countEvent } from './setup.js';

const REPEAT_PROBABILITY = 0.08;
const REORDER_PROBABILITY = 0.3;
const REPEAT_HISTORY_LENGTH = 12;

/** Delivers events until the triggers cause no more. Some arrive out of order, and some again several steps later. */
export async function deliverTriggers(simulation) {
  const { manager, observer, deliveryRandom: random, deliveredEvents } = simulation;
  const deliverEvent = (event) => manager.functions[event.name].run(event);
  const queue = await observer.collectEvents();
  while (queue.length > 0) {
    const index = random.drawBoolean(REORDER_PROBABILITY) ? random.drawInteger(0, queue.length - 1) : 0;
    if (index > 0) countEvent(simulation, 'reordered trigger');
    const [event] = queue.splice(index, 1);
    await deliverEvent(event);
    deliveredEvents.push(event);
    if (random.drawBoolean(REPEAT_PROBABILITY)) {
      countEvent(simulation, 'repeated trigger');
      await deliverEvent(random.drawItem(deliveredEvents.slice(-REPEAT_HISTORY_LENGTH)));
    }
    if (queue.length === 0 || random.drawBoolean(REORDER_PROBABILITY)) {
      queue.push(...(await observer.collectEvents()));
    }
  }
}
