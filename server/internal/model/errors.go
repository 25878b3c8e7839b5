package model

import (
	"errors"
	"fmt"
	"time"
)

// ErrorCode is the stable identifier from which the app chooses its wording.
type ErrorCode string

const (
	CodeInvalidInput           ErrorCode = "invalidInput"
	CodeWrongPassword          ErrorCode = "wrongPassword"
	CodeInvalidResetCode       ErrorCode = "invalidResetCode"
	CodeUnauthenticated        ErrorCode = "unauthenticated"
	CodeInvalidCredentials     ErrorCode = "invalidCredentials"
	CodeForbidden              ErrorCode = "forbidden"
	CodeTeamRequired           ErrorCode = "teamRequired"
	CodeTeamSuspended          ErrorCode = "teamSuspended"
	CodeNotFound               ErrorCode = "notFound"
	CodeInvalidInviteCode      ErrorCode = "invalidInviteCode"
	CodeInvalidClaimCode       ErrorCode = "invalidClaimCode"
	CodeEmailTaken             ErrorCode = "emailTaken"
	CodeAlreadyInTeam          ErrorCode = "alreadyInTeam"
	CodeLastAdmin              ErrorCode = "lastAdmin"
	CodeTeamFull               ErrorCode = "teamFull"
	CodeHospitalAlreadyClaimed ErrorCode = "hospitalAlreadyClaimed"
	CodeProjectClosed          ErrorCode = "projectClosed"
	CodeWatchLimitReached      ErrorCode = "watchLimitReached"
	CodeIDConflict             ErrorCode = "idConflict"
	CodeVersionConflict        ErrorCode = "versionConflict"
	CodeBodyTooLarge           ErrorCode = "bodyTooLarge"
	CodeRateLimited            ErrorCode = "rateLimited"
	CodeInternal               ErrorCode = "internal"
	CodeUnavailable            ErrorCode = "unavailable"
)

// Error is a failure that is safe to show to the caller.
type Error struct {
	Code    ErrorCode
	Message string
	// Fields maps the path of each invalid field to its problem.
	Fields     map[string]string
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Message }

func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewFieldError reports one invalid field. The problem continues a sentence that starts with the field's path.
func NewFieldError(field, problemFormat string, args ...any) *Error {
	problem := fmt.Sprintf(problemFormat, args...)
	return &Error{Code: CodeInvalidInput, Message: field + " " + problem, Fields: map[string]string{field: problem}}
}

func NewNotFoundError(resource string) *Error {
	return NewError(CodeNotFound, "%s not found", resource)
}

func HasCode(err error, code ErrorCode) bool {
	coded, isCoded := errors.AsType[*Error](err)
	return isCoded && coded.Code == code
}
