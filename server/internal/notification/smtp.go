package notification

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"
)

type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	// Port defaults to the standard port of the TLS mode.
	Port     int    `env:"SMTP_PORT"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates the configuration. It does not connect, so the server starts while SMTP is down.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM (%q) is not an e-mail address", config.From)
	}
	var options []gomail.Option
	switch config.TLS {
	case "starttls":
		options = append(options, gomail.WithPort(gomail.DefaultPortTLS), gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithPort(gomail.DefaultPortSSL), gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithPort(gomail.DefaultPort), gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS (%q) must be starttls, tls or none", config.TLS)
	}
	if config.Port != 0 {
		options = append(options, gomail.WithPort(config.Port))
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST (%q) or SMTP_PORT (%d) is invalid: %w", config.Host, config.Port, err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// Send delivers the mail as text and HTML. Its errors never contain the recipient, so they are safe to log.
func (m *SMTPMailer) Send(ctx context.Context, mail Mail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(m.from)
	if message.To(mail.To) != nil {
		return ErrUndeliverable
	}
	message.Subject(mail.Subject)
	mail.Paragraphs = flattenParagraphs(mail.Paragraphs)
	if err := message.SetBodyTextTemplate(textTemplate, mail); err != nil {
		return err
	}
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, mail); err != nil {
		return err
	}

	err := m.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// An error while closing the connection must not cause a second delivery.
		return nil
	}
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return err
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 550 {
		return fmt.Errorf("SMTP status %d: %w", sendError.ErrorCode(), ErrUndeliverable)
	}
	return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
}
