package main

import (
	"fmt"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/spf13/cobra"
)

const emptyCell = "-"

func printLine(command *cobra.Command, line string) error {
	_, err := fmt.Fprintln(command.OutOrStdout(), line)
	return err
}

// printTable aligns the rows, the first of which is the header.
func printTable(command *cobra.Command, rows [][]string) error {
	writer := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = replaceControlCharacters(cell)
		}
		if _, err := fmt.Fprintln(writer, strings.Join(cells, "\t")); err != nil {
			return err
		}
	}
	return writer.Flush()
}

// replaceControlCharacters keeps a name that a user chose from forging rows or sending terminal escape sequences.
func replaceControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsPrint(character) {
			return character
		}
		return ' '
	}, text)
}

func formatOptionalTime(value *time.Time) string {
	if value == nil {
		return emptyCell
	}
	return value.Format(time.RFC3339)
}

func formatOptionalID(id *uuid.UUID) string {
	if id == nil {
		return emptyCell
	}
	return id.String()
}
