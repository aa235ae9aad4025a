from mezanino.core.errors import ConflictError, InvalidInputError, NotFoundError
from mezanino.core.i18n import LocalizedText


class NothingToInvoiceError(InvalidInputError):
    code = "nothing_to_invoice"
    message = LocalizedText(
        en="An invoice needs a total above zero.", pt="A fatura precisa ter total maior que zero."
    )


class LineNotEditableError(InvalidInputError):
    message = LocalizedText(
        en="This line stays on the invoice. Send only the lines that were typed on it.",
        pt="Este lançamento permanece na fatura. Envie apenas os que foram digitados nela.",
    )


class TotalChangedError(ConflictError):
    code = "total_changed"
    message = LocalizedText(
        en="The total is now {total_cents:money}. Check it and confirm again.",
        pt="O total agora é {total_cents:money}. Confira e confirme de novo.",
    )


class InvoicePaidError(ConflictError):
    code = "invoice_paid"
    message = LocalizedText(
        en="This invoice is already paid. Reverse the payment to change it.",
        pt="Esta fatura já está paga. Marque-a como não paga para alterá-la.",
    )


class InvoiceVoidError(ConflictError):
    code = "invoice_void"
    message = LocalizedText(
        en="This invoice is void and cannot change.",
        pt="Esta fatura foi cancelada e não pode ser alterada.",
    )


class InvoiceMemberDeletedError(ConflictError):
    code = "invoice_member_deleted"
    message = LocalizedText(
        en="This invoice cannot change, because its member was deleted.",
        pt="Esta fatura não pode ser alterada, porque o membro foi excluído.",
    )


class PaymentInFutureError(InvalidInputError):
    code = "payment_in_future"
    field = "paidOn"
    message = LocalizedText(
        en="The payment date cannot be in the future.",
        pt="A data do pagamento não pode estar no futuro.",
    )


class SlipUnavailableError(NotFoundError):
    code = "slip_unavailable"
    message = LocalizedText(
        en="No slip available, contact reception", pt="Boleto indisponível, fale com a recepção"
    )


class SlipNumberError(InvalidInputError):
    code = "invalid_slip_number"
    field = "slipBarcode"


class SlipCharacterError(SlipNumberError):
    message = LocalizedText(
        en="A slip number has only digits, dots and spaces.",
        pt="O número do boleto tem apenas dígitos, pontos e espaços.",
    )


class SlipLengthError(SlipNumberError):
    message = LocalizedText(
        en="A slip number has 47 or 44 digits. This one has {digit_count}.",
        pt="O número do boleto tem 47 ou 44 dígitos. Este tem {digit_count}.",
    )


class SlipCurrencyError(SlipNumberError):
    message = LocalizedText(
        en="This is not a bank slip in reais: its fourth digit is {currency_code}, not 9.",
        pt="Este não é um boleto bancário em reais: o quarto dígito é {currency_code}, e não 9.",
    )


class SlipCheckDigitError(SlipNumberError):
    message = LocalizedText(
        en="This number has a mistake: the check digit at position {position} is "
        "{actual_digit}, but the other digits give {expected_digit}.",
        pt="Há um erro neste número: o dígito verificador na posição {position} é "
        "{actual_digit}, mas os demais dígitos resultam em {expected_digit}.",
    )


class SlipAmountMismatchError(SlipNumberError):
    code = "slip_amount_mismatch"
    message = LocalizedText(
        en="This slip is for {slip_cents:money}, but the invoice is for {total_cents:money}.",
        pt="Este boleto é de {slip_cents:money}, mas a fatura é de {total_cents:money}.",
    )


class SlipAmountUnconfirmedError(SlipAmountMismatchError):
    code = "slip_amount_unconfirmed"
