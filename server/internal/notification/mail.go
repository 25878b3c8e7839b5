package notification

import (
	"context"
	"embed"
	"errors"
	htmltemplate "html/template"
	texttemplate "text/template"
)

// ErrUndeliverable marks a mail or push that no retry can deliver, such as one to an unknown mailbox.
var ErrUndeliverable = errors.New("the recipient was refused permanently")

type Mailer interface {
	Send(ctx context.Context, mail Mail) error
}

// Mail is plain text throughout; the templates escape it.
type Mail struct {
	To string `json:"to"`
	// Subject is a fixed string. Text that users wrote belongs in Paragraphs.
	Subject    string   `json:"subject"`
	Paragraphs []string `json:"paragraphs"`
	// Code is shown prominently after the paragraphs.
	Code   string `json:"code"`
	Footer string `json:"footer"`
}

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/mail.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/mail.html"))
)
