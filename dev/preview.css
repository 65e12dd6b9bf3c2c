body {
    justify-content: center;
    display: flex;
    background: #2a2c31;
}

#root {
    max-width: 430px;
    overflow: hidden;
}

/* A multiline TextInput grows with its text on the phone. */
textarea {
    field-sizing: content;
}

* {
    scrollbar-width: none;
}
