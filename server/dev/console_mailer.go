package main

import (
	"context"
	"fmt"
	"strings"
	"sync"

	"wardline/server/internal/notification"
)

// consoleMailer prints and records mail instead of sending it.
type consoleMailer struct {
	mutex sync.Mutex
	mails []notification.Mail
}

func (m *consoleMailer) Send(_ context.Context, mail notification.Mail) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mails = append(m.mails, mail)
	fmt.Printf("Mail to %s: %s\n  %s %s\n", mail.To, mail.Subject, strings.Join(mail.Paragraphs, "\n  "), mail.Code)
	return nil
}

func (m *consoleMailer) listMails() []notification.Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]notification.Mail{}, m.mails...)
}
