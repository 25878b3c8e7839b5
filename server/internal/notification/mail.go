package notification

import (
	"context"
	"embed"
	"errors"
	htmltemplate "html/template"
	"regexp"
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

var controlCharacters = regexp.MustCompile(`[\p{Cc}\p{Zl}\p{Zp}]+`)

// flattenParagraphs keeps a line break in a user's text from forging a paragraph or a code of the text part.
func flattenParagraphs(paragraphs []string) []string {
	flattened := make([]string, len(paragraphs))
	for index, paragraph := range paragraphs {
		flattened[index] = controlCharacters.ReplaceAllString(paragraph, " ")
	}
	return flattened
}

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/mail.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/mail.html"))
)
