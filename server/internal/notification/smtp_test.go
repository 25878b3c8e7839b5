package notification_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/notification"
)

const recipient = "dana@hospital.example"

// refusingSession refuses every recipient and quotes the address, as real servers do.
type refusingSession struct{ status int }

func (refusingSession) Reset()                               {}
func (refusingSession) Logout() error                        { return nil }
func (refusingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (refusingSession) Data(io.Reader) error                 { return nil }

func (s refusingSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	return &smtp.SMTPError{Code: s.status, Message: address + " is refused"}
}

func sendToRefusingServer(t *testing.T, tlsMode string, status int) error {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return refusingSession{status}, nil }))
	go func() { _ = server.Serve(listener) }()
	mailer, err := notification.NewSMTPMailer(notification.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: tlsMode, From: "mail@wardline.example",
	})
	require.NoError(t, err)
	return mailer.Send(t.Context(), notification.Mail{To: recipient, Subject: "Subject"})
}

func TestUnknownMailboxIsUndeliverable(t *testing.T) {
	assert.ErrorIs(t, sendToRefusingServer(t, "none", 550), notification.ErrUndeliverable)
}

func TestTemporaryRefusalCanBeRetried(t *testing.T) {
	err := sendToRefusingServer(t, "none", 451)

	require.ErrorContains(t, err, "451")
	assert.NotErrorIs(t, err, notification.ErrUndeliverable)
}

func TestSendErrorsOmitRecipient(t *testing.T) {
	for _, status := range []int{451, 550} {
		err := sendToRefusingServer(t, "none", status)

		require.Error(t, err)
		assert.NotContains(t, err.Error(), recipient)
	}
}

func TestStartTLSModeRefusesServerWithoutTLS(t *testing.T) {
	assert.ErrorContains(t, sendToRefusingServer(t, "starttls", 550), "STARTTLS")
}

func TestInvalidSMTPConfigNamesItsVariable(t *testing.T) {
	for variable, config := range map[string]notification.SMTPConfig{
		"MAIL_FROM": {Host: "127.0.0.1", TLS: "tls", From: "Wardline"},
		"SMTP_TLS":  {Host: "127.0.0.1", TLS: "ssl", From: recipient},
		"SMTP_PORT": {Host: "127.0.0.1", TLS: "tls", From: recipient, Port: 70_000},
	} {
		_, err := notification.NewSMTPMailer(config)

		assert.ErrorContains(t, err, variable)
	}
}
