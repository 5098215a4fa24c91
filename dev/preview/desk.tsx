import { useEffect, useRef, useState } from 'react';
import {
  SAMPLE_PIN,
  sampleChildren,
  sampleGuardian,
  sampleParent,
} from '../sample/logins';
import type { Mail } from '../server/inbox';
import { ClockControls } from './ClockControls';
import './desk.css';
import { mount } from './mount';

function Phone({ phone, title }: { phone: string; title: string }) {
  const [offline, setOffline] = useState(false);
  const frame = useRef<HTMLIFrameElement>(null);
  const page = `phone.html?phone=${phone}`;

  useEffect(() => {
    function cutLine(cut: boolean) {
      document.cookie = `unaga-offline=${cut}; path=/phones/${phone}`;
    }
    const reconnect = () => cutLine(false);
    cutLine(offline);
    frame.current?.contentWindow?.dispatchEvent(
      new Event(offline ? 'offline' : 'online'),
    );
    addEventListener('pagehide', reconnect);
    return () => removeEventListener('pagehide', reconnect);
  }, [phone, offline]);

  return (
    <section className="phone">
      <header>
        <h2>{title}</h2>
        <label>
          <input
            type="checkbox"
            checked={offline}
            onChange={() => setOffline(!offline)}
          />{' '}
          Offline
        </label>
        <a href={page}>Open alone</a>
      </header>
      <iframe
        ref={frame}
        title={title}
        src={page}
        allow="clipboard-write; autoplay; geolocation"
      />
    </section>
  );
}

function Inbox() {
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    const timer = setInterval(
      async () => setMails(await (await fetch('inbox.json')).json()),
      2000,
    );
    return () => clearInterval(timer);
  }, []);

  if (mails.length === 0) {
    return <p>No mail yet.</p>;
  }
  return mails.map(({ to, subject, text }, index) => (
    <details key={mails.length - index} open={index === 0}>
      <summary>
        {subject} <small>{to}</small>
      </summary>
      <pre>{text}</pre>
    </details>
  ));
}

void mount(
  <div className="desk">
    <Phone phone="parent" title="Parent’s phone" />
    <Phone phone="child" title="Child’s phone" />
    <aside>
      <h2>Sample family</h2>
      <dl>
        <dt>Parent</dt>
        <dd>
          <code>{sampleParent.email}</code> <code>{sampleParent.password}</code>
        </dd>
        <dt>Second guardian</dt>
        <dd>
          <code>{sampleGuardian.email}</code>{' '}
          <code>{sampleGuardian.password}</code>
        </dd>
        {sampleChildren.map(({ nickname, age, code, daysOfHistory }) => (
          <div key={code}>
            <dt>
              {nickname}, {age}:{' '}
              {daysOfHistory > 0
                ? `${daysOfHistory / 7} weeks of practice`
                : 'yet to take the test'}
            </dt>
            <dd>
              <code>{code}</code> PIN <code>{SAMPLE_PIN}</code>
            </dd>
          </div>
        ))}
      </dl>
      <a href="gallery.html">Play any exercise at any level</a>
      <h2>Clock</h2>
      <ClockControls />
      <h2>Inbox</h2>
      <Inbox />
    </aside>
  </div>,
);
