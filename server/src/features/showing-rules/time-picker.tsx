import { dayInWords } from '@open-house/contract/core/days';
import { dayOf, formatTime } from '@open-house/contract/core/time';
import { describeZone } from '@open-house/contract/events/days';
import { isFree, type FreeTimes } from '@open-house/contract/showing-rules/free-times';
import { slotsOn } from '@open-house/contract/showing-rules/slots';
import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { ChoiceField, FormContext } from '../../pages/form';
import { Badge, Notice } from '../../pages/parts';

export const TIME_PICKER_STYLES = `
.days legend{position:absolute;opacity:0}
.days .wrap{display:grid;grid-template-columns:repeat(auto-fill,minmax(5.5rem,1fr))}
.days .chip{padding:0}
.days .chip :checked+span::before{display:none}
.days summary .badge{display:none;margin-right:auto}
.days details:has(:checked) summary .badge{display:block}
`;

/** A form's `slot`: the free starts, folded by day. */
export function TimePicker({ times, timeZone }: { times: FreeTimes; timeZone: string }): VNode {
  const { values, refusal } = useContext(FormContext);
  const error = refusal?.fields?.slot ?? refusal?.fields?.slots;
  const days = [...new Set(times.free.map(({ start }) => dayOf(start, timeZone)))]
    .map((day) => ({
      day,
      slots: slotsOn(day, timeZone, times).filter((slot) => isFree(times, slot)),
    }))
    .filter(({ slots }) => slots.length > 0);
  const open = days.find(({ slots }) => slots.includes(values.slot ?? '')) ?? days[0];
  return (
    <FormContext.Provider value={{ values }}>
      {error && <Notice tone="danger">{error}</Notice>}
      {!open && <Notice>No time is free in the coming weeks. Call the listing agent.</Notice>}
      <p class="small muted">
        {describeZone(timeZone)} A showing lasts {times.minutes} minutes.
      </p>
      <div class="days">
        {days.map(({ day, slots }) => (
          <details name="day" open={day === open?.day}>
            <summary class="row label">
              <span>{dayInWords(day)}</span>
              <Badge tone="positive" label="Picked" />
            </summary>
            <div>
              <ChoiceField
                name="slot"
                label={`Times on ${dayInWords(day)}`}
                options={Object.fromEntries(
                  slots.map((slot) => [slot, formatTime(slot, timeZone)]),
                )}
              />
            </div>
          </details>
        ))}
      </div>
    </FormContext.Provider>
  );
}
