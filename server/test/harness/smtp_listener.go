package harness

import (
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"wardline/server/internal/notification"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

type ReceivedMail struct {
	// Recipients holds the addresses of the SMTP envelope.
	Recipients []string
	Subject    string
	Text       string
	HTML       string
}

// SMTPListener is a real SMTP server on loopback that records the mail it accepts.
type SMTPListener struct {
	Config notification.SMTPConfig
	// While IsDown is true, the listener closes each connection before its greeting.
	IsDown                 atomic.Bool
	RefusedConnectionCount atomic.Int64

	mutex sync.Mutex
	mails []ReceivedMail
}

func NewSMTPListener(t *testing.T) *SMTPListener {
	t.Helper()
	socket, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := &SMTPListener{Config: notification.SMTPConfig{
		Host: "127.0.0.1", Port: socket.Addr().(*net.TCPAddr).Port, TLS: "none", From: "Wardline <mail@wardline.example>",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{listener: listener}, nil }))
	go func() { _ = server.Serve(switchableSocket{socket, listener}) }()
	t.Cleanup(func() { _ = socket.Close() })
	return listener
}

// ListMailsTo returns the mails that the address received, oldest first.
func (l *SMTPListener) ListMailsTo(address string) []ReceivedMail {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(l.mails), func(mail ReceivedMail) bool { return !slices.Contains(mail.Recipients, address) })
}

type switchableSocket struct {
	net.Listener
	owner *SMTPListener
}

func (s switchableSocket) Accept() (net.Conn, error) {
	for {
		connection, err := s.Listener.Accept()
		if err != nil || !s.owner.IsDown.Load() {
			return connection, err
		}
		s.owner.RefusedConnectionCount.Add(1)
		_ = connection.Close()
	}
}

type smtpSession struct {
	listener   *SMTPListener
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	mail := ReceivedMail{Recipients: s.recipients, Subject: message.GetGenHeader(gomail.HeaderSubject)[0]}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			mail.HTML = string(content)
		} else {
			mail.Text = string(content)
		}
	}
	s.listener.mutex.Lock()
	defer s.listener.mutex.Unlock()
	s.listener.mails = append(s.listener.mails, mail)
	return nil
}
