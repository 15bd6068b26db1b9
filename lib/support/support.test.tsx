import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  buildExpiredEntitlement,
  buildPremiumEntitlement,
  createBillingServer,
} from '@/lib/billing/testing/billing-fixtures';
import { createErrorReply } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';

const TICKET = {
  id: 'ticket',
  subject: 'Duda',
  message: '¿Qué es un pip?',
  status: 'answered',
  reply: 'Es 0.0001.',
  repliedAt: '2027-01-13T15:00:00Z',
  createdAt: '2027-01-13T14:00:00Z',
};

describe('SupportScreen', () => {
  function renderTickets(items, entitlement = buildPremiumEntitlement()) {
    const server = createBillingServer(entitlement);
    server.on('get', '/support/tickets', () => ({ items, nextCursor: null }));
    return renderApp(<SupportScreen />, { server, user: buildUser() });
  }

  it('shows an empty state without tickets', async () => {
    await renderTickets([]);

    expect(await screen.findByText('No tienes solicitudes')).toBeOnTheScreen();
  });

  it('shows a former member the status and the reply', async () => {
    await renderTickets([TICKET], buildExpiredEntitlement());

    expect(await screen.findByText('Respondida')).toBeOnTheScreen();
    expect(screen.getByText('Es 0.0001.')).toBeOnTheScreen();
  });

  it('keeps the time of the last update when the list is scrolled to its end offline', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-13T10:00:00-04:00') });
    const { server } = await renderTickets([TICKET]);
    const ticket = await screen.findByText('Respondida');
    act(() => server.setOffline(true));
    jest.setSystemTime(new Date('2027-01-13T11:00:00-04:00'));

    fireEvent(ticket, 'endReached');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByText(/actualizado 10:00/)).toBeOnTheScreen();
  });

  it('shows a ticket whose status is unknown', async () => {
    await renderTickets([{ ...TICKET, status: 'escalated' }]);

    expect(await screen.findByText('Recibida')).toBeOnTheScreen();
  });
});

describe('NewTicketScreen', () => {
  const sendTicket = () => userEvent.press(screen.getByRole('button', { name: 'Enviar' }));
  const listSentIds = (server) =>
    server.getRequests('post', '/support/tickets').map(({ body }) => body.id);

  async function writeDraft(message) {
    const server = createBillingServer(buildPremiumEntitlement());
    server.on('post', '/support/tickets', () => {
      throw createErrorReply(500, 'internal_error', 'Algo falló.');
    });
    await renderApp(<NewTicketScreen />, { server, user: buildUser() });
    await userEvent.paste(await screen.findByLabelText('Asunto'), 'Duda');
    await userEvent.paste(screen.getByLabelText('Mensaje'), message);
    return server;
  }

  it('blocks a message of five characters', async () => {
    const server = await writeDraft('corto');

    await sendTicket();

    expect(screen.getByText('Escribe al menos 10 caracteres.')).toBeOnTheScreen();
    expect(listSentIds(server)).toEqual([]);
  });

  it('keeps the draft after a failed send', async () => {
    await writeDraft(TICKET.message);

    await sendTicket();

    expect(await screen.findByText('Algo falló.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mensaje')).toHaveDisplayValue(TICKET.message);
  });

  it('repeats a send with the same id', async () => {
    const server = await writeDraft(TICKET.message);
    await sendTicket();

    await sendTicket();

    const [firstId, secondId] = listSentIds(server);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  it('sends an edited draft with a new id', async () => {
    const server = await writeDraft(TICKET.message);
    await sendTicket();
    await userEvent.paste(screen.getByLabelText('Asunto'), 'Otra duda');

    await sendTicket();

    expect(new Set(listSentIds(server)).size).toBe(2);
  });

  it('disables sending offline', async () => {
    const server = await writeDraft(TICKET.message);

    act(() => server.setOffline(true));

    expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  });
});
